import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ fileName, mimeType, text }) {
    // The file stays in the cache: on Android the receiver may read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
