import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "@/platform/services";

export const records: KeyValueStore = {
  keys() {
    return AsyncStorage.getAllKeys();
  },
  async read(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  write(key, value) {
    return AsyncStorage.setItem(key, value);
  },
  remove(key) {
    return AsyncStorage.removeItem(key);
  },
};
