import { excludeDeleted, FIELD_SCHEMAS, findSupplierByName } from "@hopperwise/core";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { addCheck } from "../../hooks/forms/useFieldRules.js";
import { useRecordForm } from "../../hooks/forms/useRecordForm.js";
import { useDataset } from "../../hooks/store/useRecordStore.js";
import { useConfirm } from "../../hooks/useConfirm.js";

export function useSupplierForm(supplier) {
  const { t } = useLocalization();
  const confirmAction = useConfirm();
  const { suppliers, deliveries } = useDataset();
  const { id, name = "", phone = "", note = "", archived = false } = supplier ?? {};

  function findDuplicateError(enteredName) {
    const otherSuppliers = suppliers.filter((other) => other.id !== id);
    // Sync can merge two suppliers of one name, and each must stay editable.
    const isDuplicate = enteredName !== name && findSupplierByName(otherSuppliers, enteredName);
    return isDuplicate ? t("suppliers.duplicateName") : null;
  }

  const form = useRecordForm({
    record: supplier,
    defaultValues: { name, phone, note, archived },
    rules: {
      name: addCheck(FIELD_SCHEMAS.name.trim(), findDuplicateError),
      phone: FIELD_SCHEMAS.phone.trim(),
      note: FIELD_SCHEMAS.note.trim(),
    },
    createDrafts: (values) => [
      {
        type: "supplier",
        id,
        name: values.name.trim(),
        phone: values.phone.trim(),
        note: values.note.trim(),
        archived: values.archived,
      },
    ],
    getSavedMessage: ([draft]) =>
      t(draft.archived && !archived ? "suppliers.archivedMessage" : "records.supplier.saved"),
  });

  async function offerArchive(deliveryCount) {
    const isConfirmed = await confirmAction({
      title: t("suppliers.inUseTitle"),
      message: t("suppliers.inUseMessage", { count: deliveryCount }),
      confirmLabel: t(archived ? "suppliers.keepArchived" : "suppliers.archive"),
      isDestructive: false,
    });
    if (!isConfirmed) return;
    form.setValue("archived", true);
    await form.submitForm();
  }

  /** A supplier that a delivery uses can only be archived. */
  function requestDelete() {
    const deliveryCount = excludeDeleted(deliveries).filter(
      ({ supplierId }) => supplierId === id,
    ).length;
    return deliveryCount > 0 ? offerArchive(deliveryCount) : form.deleteRecord();
  }

  return { ...form, deleteRecord: supplier && requestDelete };
}
