import { randomUUID } from "expo-crypto";

export const idGenerator = {
  createId: () => randomUUID(),
};
