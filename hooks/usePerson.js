import { userSource } from "../services/AccountService";
import useLive from "./useLive";

/** Another user's profile, for reviewers. Names are looked up and never copied, so deletion leaves none behind. */
export default function usePerson(uid) {
  const { data } = useLive(uid ? userSource(uid) : null);
  return (
    data && { ...data, name: data.deletedAt ? "Deleted account" : data.name }
  );
}
