import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export const documentPicker = {
  async pickFile() {
    // No MIME type filter: Android's providers report CSV and JSON files under many types.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;

    const [{ name, uri }] = result.assets;
    const file = new File(uri);
    return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
