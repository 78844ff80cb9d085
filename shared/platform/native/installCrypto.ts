import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and @noble/curves reads this global for its blinding values.
globalThis.crypto ??= { getRandomValues } as Crypto;
