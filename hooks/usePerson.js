import { buildUserQuery } from "../services/AccountService";
import useSubscription from "./useSubscription";

/** Another user's profile, for reviewers. Names are looked up and never copied, so deletion leaves none behind. */
export default function usePerson(uid) {
  const { data } = useSubscription(uid ? buildUserQuery(uid) : null);
  return (
    data && { ...data, name: data.deletedAt ? "Deleted account" : data.name }
  );
}
