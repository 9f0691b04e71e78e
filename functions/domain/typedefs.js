// The shapes that cross files. Money is whole dollars, an instant is epoch
// milliseconds, and a day is YYYY-MM-DD.

/**
 * What a wholesaler submits: one value for each of DEAL_FIELDS, public and private.
 * Name such a variable `content`. The Deal Form's unparsed text is `values`.
 * @typedef {import("zod/v3").infer<typeof import("./dealContent.js").dealContentSchema>} DealContent
 */

/**
 * deals/{id}. Name such a variable `deal`. It also holds the public fields of the
 * latest DealContent, with `photoKeys` and `photoShots` in place of `photos`.
 * @typedef {object} StoredDeal
 * @property {string} id
 * @property {string} wholesalerId
 * @property {string} status A key of DEAL_STATUSES.
 * @property {number} round The number of submissions.
 * @property {number} version The number of events.
 * @property {number} submissionVersion The version of the latest submission's event.
 * @property {number} reportVersion 0 until the deal is first accepted.
 * @property {string} timeZone The property's IANA zone.
 * @property {string} addressKey
 * @property {number} spread
 * @property {number} submittedAt
 * @property {number} updatedAt
 * @property {?number} decidedAt
 * @property {?string} reviewerId
 * @property {?string} advice The rejection as text; null unless the deal is rejected.
 * @property {?{ outlook: ?string, mustFix: number }} adviceSummary
 * @property {boolean} archived
 * @property {number} [liveAt] This and the following fields exist once reportVersion > 0.
 * @property {?number} [assessedArv] This and the following fields are null after a change of address.
 * @property {?number} [asIsValue]
 * @property {?number} [totalRepairs]
 * @property {?number} [bigTicketCount]
 */

/**
 * deals/{id}/events/{version}. `status`, `round` and `version` are the deal's after the event.
 * @typedef {object} DealEvent
 * @property {string} action A later release can add actions, so handle an unknown one.
 * @property {string} status
 * @property {number} round
 * @property {number} version
 * @property {number} at
 * @property {DealContent} [content] On a submission.
 * @property {Record<string, { text: string, disagrees: boolean }>} [replies] On a submission, by reason.
 * @property {import("./advice/compose.js").Advice} [advice] On a rejection.
 * @property {Record<string, string>} [verdicts] On a decision, by reason.
 * @property {boolean} [wasExpired] On a moved closing date: the earlier one had passed.
 */

/**
 * reviews/{dealId}, which only reviewers read. Name such a variable `review`. It also
 * holds the address, price, closing date and occupancy that a queue row shows.
 * @typedef {object} ReviewRow
 * @property {string} id The deal's id.
 * @property {string} status
 * @property {number} round
 * @property {number} version
 * @property {number} submittedAt
 * @property {number} movedAt The time of the latest event.
 * @property {string} coverKey
 * @property {?string} claimedBy
 * @property {?number} claimedUntil
 * @property {?number} keptUntil Set while `claimedBy` keeps the deal.
 * @property {Record<string, number>} startedReports The systems done this round, by reviewer id.
 * @property {string} wholesalerId
 * @property {string[]} flagReasons Keys of REASONS on the wholesaler's figures, the most serious first.
 * @property {boolean} isRevision True if the round came from a change to a live deal.
 * @property {?string} advisedBy The reviewer whose rejection this round answers.
 * @property {number} addressRound The first round at the current address.
 * @property {?{ arv: ?number, repairs: ?number }} carriedFigures From the latest decision.
 * @property {?object} carriedReport The report form as the latest decision left it.
 * @property {string} accessInstructions
 * @property {number} accessChangedAt
 * @property {number} timesEndAt The instant after which no open time can be booked.
 */

/**
 * showings/{id}. It also holds the deal's address, position, occupancy and cover,
 * which its buyer can no longer read once the deal leaves the market.
 * @typedef {object} Showing
 * @property {string} id
 * @property {string} dealId
 * @property {string} buyerId
 * @property {string} reviewerId The host: the reviewer who accepted the deal.
 * @property {string} wholesalerId
 * @property {string} status A key of SHOWING_STATUSES.
 * @property {number} start
 * @property {number} end
 * @property {string} timeZone
 * @property {?string} cancelReason
 * @property {number} accessRevision Increases when the deal's access instructions change.
 * @property {?number} accessReadAt When the buyer last fetched the instructions.
 */

/**
 * A draft on the device. Functions address one by `{ id, round }`.
 * @typedef {object} Draft
 * @property {string} id The id of its deal, or a buyer's uid.
 * @property {number} round The round that it was started from; 0 for a new deal.
 * @property {string} values JSON that maps each part's name to its form values.
 * @property {number} savedAt For display only.
 * @property {boolean} synced True if the server holds these values.
 * @property {string} [revision] Identifies the server's copy of a synced draft.
 * @property {boolean} [discarded] True until the server's copy is deleted too.
 * @property {?{ values: string, round: number, revision?: string }} [base] The server's copy that an unsynced draft was edited from.
 * @property {object} [initialParts] What the parts that `base` lacks were edited from.
 * @property {object[]} [pendingWrites] This device's writes that have had no response.
 */

/**
 * A Firestore read as plain data: one document, or a collection with its clauses.
 * @typedef {{ doc: string } | { collection: string, where?: Array[], orderBy?: string[], limit?: number }} Query
 */

/**
 * What every reading hook returns.
 * @template T
 * @typedef {object} QueryResult
 * @property {"loading" | "ready" | "denied" | "failed"} status
 * @property {T | null} [data] Null for a document that does not exist.
 * @property {boolean} [confirmed] True if `data` is the server's and not the cache's.
 * @property {{ reason: string, message: string }} [error] When the status is "failed".
 * @property {() => void} retry
 */

/**
 * What a task's `run` resolves to. It never rejects.
 * @template T
 * @typedef {{ status: "succeeded", data: T } | { status: "failed", error?: { reason: string, message: string } } | { status: "alreadyRunning" }} TaskResult
 */

/**
 * A server action's first parameter. Triggers and scheduled jobs get the same object
 * without `uid`, `input` and `tx`, and name it `server`.
 * @typedef {object} ActionContext
 * @property {object} db The Admin SDK's Firestore.
 * @property {object} auth The Admin SDK's Auth.
 * @property {object} [tx] The transaction, inside `change` and `transact`.
 * @property {number} now
 * @property {string} [uid] The caller; undefined when signed out.
 * @property {string} [requestId] The same for each retry of a request.
 * @property {object} input Parsed by the action's schema.
 * @property {string} [clientNetwork] The caller's IPv4 address or IPv6 prefix.
 * @property {object} mailer
 * @property {() => { linksUrl: string, postalAddress: string }} getMailSettings
 * @property {?object} mediaStore
 * @property {?object} pushSender
 */

export {};
