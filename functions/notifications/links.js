import { FieldValue } from "firebase-admin/firestore";
import escapeHtml from "escape-html";
import { z } from "zod/v3";
import { idField, keyOf, NOTIFICATION_KINDS } from "@gablemark/domain";
import { createSignature, isSameSignature } from "../lib/signatures.js";
import { readPath } from "../lib/store.js";
import {
  renderDocument,
  renderLinkButton,
  renderParagraph,
  renderSubmitButton,
} from "./mailLayout.js";

// The https links in mails, and the pages behind them. Mail clients drop links
// with an app's own scheme, so a page forwards to it.

/** The kind that fans out to every matching buyer. It is mailed in bulk, with an unsubscribe link. */
export const ALERT_KIND = "new_match";

const RESPONSE_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
};

const openQuerySchema = z.object({
  kind: keyOf(NOTIFICATION_KINDS),
  notificationId: z.string().regex(/^[\w-]{1,1000}$/),
  dealId: idField.optional(),
  showingId: idField.optional(),
});

const unsubscribeQuerySchema = z.object({
  user: idField,
  signature: z.string().regex(/^[\da-f]{64}$/),
});

const signUnsubscribe = (server, uid) =>
  createSignature(server, "unsubscribe", uid);

function buildUrl(server, pageName, parameters) {
  const { linksUrl } = server.getMailSettings();
  const entries = Object.entries(parameters).filter(([, value]) => value);
  return `${linksUrl}/${pageName}?${new URLSearchParams(entries)}`;
}

export const buildOpenUrl = (server, { id, kind, dealId, showingId }) =>
  buildUrl(server, "open", { kind, notificationId: id, dealId, showingId });

export const buildUnsubscribeUrl = (server, uid) =>
  buildUrl(server, "unsubscribe", {
    user: uid,
    signature: signUnsubscribe(server, uid),
  });

function buildOpenPage(query) {
  const { data } = openQuerySchema.safeParse(query);
  if (!data) return null;
  const appUrl = `gablemark://open?${new URLSearchParams(data)}`;
  return {
    heading: "Opening Gablemark",
    headHtml: `<meta http-equiv="refresh" content="0;url=${escapeHtml(appUrl)}">`,
    html:
      renderParagraph(
        "If nothing happens, open this email on the phone where Gablemark is installed.",
      ) + renderLinkButton("Open Gablemark", appUrl),
  };
}

/** Only a POST unsubscribes, because mail scanners follow every link with a GET. */
async function handleUnsubscribe(server, { method, query }) {
  const { data } = unsubscribeQuerySchema.safeParse(query);
  if (!data) return null;
  if (!isSameSignature(data.signature, signUnsubscribe(server, data.user)))
    return null;
  if (method !== "POST") {
    return {
      heading: "Stop emails about new matches?",
      html:
        renderParagraph(
          "Your saved searches stay, and new matches still reach your inbox in the app.",
        ) + renderSubmitButton("Unsubscribe"),
    };
  }
  const userPath = `users/${data.user}`;
  if (await readPath(server, userPath)) {
    await server.db.doc(userPath).update({
      "notificationSettings.muted.email": FieldValue.arrayUnion(ALERT_KIND),
    });
  }
  return {
    heading: "You’re unsubscribed",
    html: renderParagraph(
      "We won’t email you about new matches. You can turn these emails back on in the app, under Profile.",
    ),
  };
}

const NOT_FOUND_PAGE = {
  heading: "This link doesn’t work",
  html: renderParagraph(
    "It may have been cut short. Open Gablemark on your phone: your inbox has every update, and Profile has your email settings.",
  ),
};

function routeRequest(server, request) {
  if (request.path.endsWith("/open")) return buildOpenPage(request.query);
  if (request.path.endsWith("/unsubscribe"))
    return handleUnsubscribe(server, request);
  return null;
}

/** An Express handler. It links to nothing but the app. */
export async function handleLinkRequest(server, request, response) {
  const page = await routeRequest(server, request);
  response
    .status(page ? 200 : 404)
    .set(RESPONSE_HEADERS)
    .send(renderDocument(page ?? NOT_FOUND_PAGE));
}
