import { once } from "node:events";
import { createServer } from "node:http";
import cors from "cors";
import express from "express";
import createError from "http-errors";
import { LOOPBACK } from "../stacks.js";
import { deviceFileRoutes, serverFileRoutes } from "./fileRoutes.js";
import { createFileStore } from "./fileStore.js";
import { createMailbox } from "./mailbox.js";
import { mailboxPage } from "./mailboxPage.js";
import { createPushRelay } from "./pushRelay.js";

const MAILBOX_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

/** Keeps out web pages and other devices. */
function localProgramsOnly(req, res, next) {
  if (req.get("Origin") || req.socket.remoteAddress !== LOOPBACK) {
    throw createError(403, "Only the server can do that.");
  }
  next();
}

function explainRefusal(error, req, res, next) {
  if (!error.status || res.headersSent) return next(error);
  if (!error.expose) return res.sendStatus(error.status);
  res.status(error.status).type("text").send(error.message);
}

/** Files, mailbox and push relay on one HTTP port, and SMTP on another. */
export async function startStandIns({ ports, host, folder, auth }) {
  const app = express();
  const server = createServer(app);
  const files = createFileStore(folder);
  const mailbox = createMailbox();
  const relay = createPushRelay(server);

  app
    .use(cors({ origin: new RegExp(`:${ports.web}$`), maxAge: 600 }))
    .use(deviceFileRoutes({ files, auth }))
    .get("/ping", (req, res) => res.sendStatus(204))
    .get("/mail", (req, res) => res.json(mailbox.list(req.query)))
    .get("/", (req, res) =>
      res
        .set("Content-Security-Policy", MAILBOX_POLICY)
        .send(mailboxPage(mailbox.list(req.query))),
    )
    .use("/server", localProgramsOnly, serverFileRoutes({ files }))
    .post("/server/push", express.json(), (req, res) => {
      relay.deliver(req.body);
      res.sendStatus(204);
    })
    .delete("/server", (req, res) => {
      for (const part of [files, mailbox, relay]) part.clear();
      res.sendStatus(204);
    })
    .use(explainRefusal);

  await Promise.all([
    once(server.listen(ports.standIns, host), "listening"),
    once(mailbox.smtp.listen(ports.smtp, LOOPBACK), "listening"),
  ]);

  return function stop() {
    relay.close();
    mailbox.smtp.close();
    server.close().closeAllConnections();
  };
}
