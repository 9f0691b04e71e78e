import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useDraftStores } from "../context/DraftStoresContext";
import { announce } from "../utils/announce";
import { useDeal } from "./useDeal";

function useIsDeletedRemotely(draftId) {
  const { store } = useDraftStores().drafts;
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(
    () =>
      store.subscribe(({ latestRemoteDeletion }, previous) => {
        const isNew = latestRemoteDeletion !== previous.latestRemoteDeletion;
        if (isNew && latestRemoteDeletion.id === draftId) setIsDeleted(true);
      }),
    [store, draftId],
  );
  return isDeleted;
}

/**
 * Leaves the Deal Form once its round is submitted, from any device, or another device
 * deletes its draft. `openDeal` navigates to the submitted deal.
 * Returns { isOpen, onSent }: render the form only while `isOpen`, and pass it `onSent`.
 */
export default function useDealFormExit({ id, round }, openDeal) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const deal = useDeal(id).data;
  const [isSent, setIsSent] = useState(false);
  const isDeleted = useIsDeletedRemotely(id);
  const isSubmitted = isSent || deal?.round > round;
  const isOpen = !isSubmitted && !isDeleted;

  const leaveForm = useEffectEvent(() => {
    if (isSubmitted) {
      openDeal();
      return;
    }
    announce(
      round === 0
        ? "That draft was deleted on your other device."
        : "Those changes were discarded on your other device.",
    );
    navigation.goBack();
  });
  useEffect(() => {
    if (!isOpen && isFocused) leaveForm();
  }, [isOpen, isFocused]);

  return { isOpen, onSent: () => setIsSent(true) };
}
