import { randomBytes } from "node:crypto";
import { MOST_FILE_BYTES } from "@gablemark/domain";
import express from "express";
import createError from "http-errors";
import jwt from "jsonwebtoken";
import { parseKey } from "./fileStore.js";

const LINK_LIFE = "5m";

/** Who may open a private file, besides its owner. */
const READER_ROLES = {
  paper: ["reviewer"],
  funds: ["reviewer"],
  attachment: ["reviewer", "wholesaler"],
};

const readBytes = express.raw({ type: () => true, limit: MOST_FILE_BYTES });
const fileOf = (req) => parseKey(req.params.key.join("/"));

/** What a device may do with files, given its Firebase ID token. */
export function deviceFileRoutes({ files, auth }) {
  const secret = randomBytes(32);

  async function verifyCaller(req) {
    const token = req.get("Authorization")?.replace(/^Bearer /, "");
    try {
      return await auth.verifyIdToken(token);
    } catch {
      throw createError(401, "Sign in first.");
    }
  }

  async function requireOwner(req, res, next) {
    if ((await verifyCaller(req)).uid !== fileOf(req).owner) {
      throw createError(403, "Only its owner can change a file.");
    }
    next();
  }

  function checkSignature(key, signature) {
    try {
      jwt.verify(signature, secret, { subject: key });
    } catch {
      throw createError(
        403,
        "This link has expired. Open the document from the app again.",
      );
    }
  }

  return express
    .Router()
    .put("/files/*key", requireOwner, readBytes, (req, res) => {
      files.put(fileOf(req).key, req.body);
      res.sendStatus(204);
    })
    .delete("/files/*key", requireOwner, (req, res) => {
      files.remove(fileOf(req).key);
      res.sendStatus(204);
    })
    .post("/signatures/*key", async (req, res) => {
      const { uid, role } = await verifyCaller(req);
      const { key, kind, owner } = fileOf(req);
      if (uid !== owner && !READER_ROLES[kind]?.includes(role)) {
        throw createError(403, `The role ${role} cannot open a ${kind} key.`);
      }
      const options = { subject: key, expiresIn: LINK_LIFE };
      res.json({ signature: jwt.sign({}, secret, options) });
    })
    .get("/files/*key", (req, res) => {
      const { key, kind } = fileOf(req);
      const isPublic = kind === "photo";
      if (!isPublic) checkSignature(key, req.query.signature);
      res.sendFile(key, {
        root: files.folder,
        headers: {
          "Cache-Control": isPublic ? "max-age=86400, immutable" : "no-store",
          "X-Content-Type-Options": "nosniff",
        },
      });
    });
}

/** What the server may do with them. */
export function serverFileRoutes({ files }) {
  return express
    .Router()
    .get("/files", (req, res) => res.json(files.list()))
    .put("/files/*key", readBytes, (req, res) => {
      files.put(fileOf(req).key, req.body);
      res.sendStatus(204);
    })
    .delete("/files/*key", (req, res) => {
      files.remove(fileOf(req).key);
      res.sendStatus(204);
    });
}
