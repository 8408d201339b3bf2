import { randomUUID } from 'expo-crypto';

export const random = { createUuid: () => randomUUID() };
