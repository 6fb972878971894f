import { LOCAL_AUTHOR_ID } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { findAuthorName } from "../../sync/householdLink.js";
import { useRecordStore } from "./useRecordStore.js";

/** Returns who logged `record`, or null outside a household. */
export function useAuthorName({ createdBy }) {
  const { t } = useLocalization();
  const householdLink = useRecordStore((state) => state.householdLink);
  if (!householdLink) return null;

  const isOwnRecord =
    createdBy === LOCAL_AUTHOR_ID
      ? householdLink.role === "owner"
      : createdBy === householdLink.userId;
  if (isOwnRecord) return t("history.you");
  return findAuthorName(householdLink, createdBy) ?? t("history.formerMember");
}
