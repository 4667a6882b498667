import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "./key-value-store";

export const deviceStorage: KeyValueStore = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  getMany: async (keys) => {
    const found = new Map(keys.length ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? undefined);
  },
  setMany: async (entries) => (entries.length ? AsyncStorage.multiSet(entries) : undefined),
  removeMany: async (keys) => (keys.length ? AsyncStorage.multiRemove(keys) : undefined),
};
