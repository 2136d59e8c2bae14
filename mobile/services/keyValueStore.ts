import { createTaskQueue, type KeyValueStore } from '@gaugelark/core/storage/keyValueStore';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValueStore: KeyValueStore = {
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  exclusive: createTaskQueue(),
};
