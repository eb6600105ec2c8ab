const NO_EXCHANGES = [];

export const chatDraftName = (farmId) => `chats/${farmId}`;

export const selectChat = (state, farmId) => state.drafts[chatDraftName(farmId)] ?? NO_EXCHANGES;
