import type { Documents } from "@purser/mobile/src/services/documents/documents";

export const browserDocuments: Documents = {};
