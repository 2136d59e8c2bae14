/** Stands in for expo-secure-store. */
export const secrets = new Map<string, string>();

export const expoSecureStore = {
  getItemAsync: async (name: string) => secrets.get(name) ?? null,
  setItemAsync: async (name: string, value: string) => void secrets.set(name, value),
  deleteItemAsync: async (name: string) => void secrets.delete(name),
};
