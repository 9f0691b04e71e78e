// A 5xx reply is not always about the mail: servers also report the sender's quota,
// login or reputation at RCPT TO and after DATA. Those end once the operator fixes them.

/** RFC 3463: a bad or moved destination address, or a disabled or full mailbox. */
const RECIPIENT_STATUS = /^5\.(1\.([1-46]|10)|2\.[1-3])$/;

/** RFC 3463: undefined, too large, unacceptable content, or refused by a content filter. */
const MESSAGE_STATUS = /^5\.(0\.0|2\.3|3\.4|6\.\d+|7\.[01])$/;

/** RFC 5321's codes for an unavailable mailbox. */
const RECIPIENT_RESPONSE_CODES = [550, 551, 553];

const SENDER_FAULT_TEXT =
  /sender|relay|quota|(rate|sending|daily|hourly) limit|per (hour|day)|authenticat|\bauth|not verified|suspended|paused|credits|client host|ip address|(black|block)list/i;

const readEnhancedStatus = ({ response }) =>
  String(response).match(/^\d{3}[ -](\d\.\d{1,3}\.\d{1,3})\b/)?.[1];

/** True if a nodemailer `error` is a permanent fault of this recipient or message, which no retry can fix. */
export function isUndeliverable(error) {
  const { code, command, responseCode = 0, response = "" } = error;
  if (responseCode < 500) return false;
  const status = readEnhancedStatus(error);
  if (command === "RCPT TO" && status) return RECIPIENT_STATUS.test(status);
  // The reply can quote the recipient's address, which could hold any word.
  if (SENDER_FAULT_TEXT.test(response.replace(/\S+@\S+/g, ""))) return false;
  if (command === "RCPT TO")
    return RECIPIENT_RESPONSE_CODES.includes(responseCode);
  return code === "EMESSAGE" && (!status || MESSAGE_STATUS.test(status));
}

/** The fields of a sender's error that are safe to log. Its text can quote an address or token. */
export const describeSendError = (error) => ({
  cause: error.code ?? error.name,
  command: error.command,
  responseCode: error.responseCode,
  enhancedStatus: readEnhancedStatus(error),
});
