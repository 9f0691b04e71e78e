import { seedConversations } from "./conversations.js";
import { DEMO_DEALS } from "./deals/index.js";
import { seedSales } from "./sales.js";
import { seedAccounts } from "./seedAccounts.js";
import { seedDeal } from "./seedDeal.js";
import { createSeedServer } from "./seedServer.js";

const UNREAD_NOTIFICATION_HOURS = 30;

async function markOldNotificationsRead(server) {
  const cutoff = new Date(server.getTime(UNREAD_NOTIFICATION_HOURS));
  const { docs } = await server.db
    .collection("notifications")
    .where("sentAt", "<", cutoff)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ read: true })));
}

/** Creates the demo data by running the real server actions with a backdated clock. */
export async function seedDatabase({ putFile }) {
  const server = createSeedServer({ putFile });
  const userIds = await seedAccounts(server);
  await seedSales(server, DEMO_DEALS);
  for (const [index, deal] of DEMO_DEALS.entries()) {
    await seedDeal({ ...server, userIds }, { ...deal, index });
  }
  await seedConversations({ ...server, userIds });
  await markOldNotificationsRead(server);
  await server.close();
}
