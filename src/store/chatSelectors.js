import { isUploaded, selectFarm } from './selectors.js';

const FOLDER = 'chats/';
const NO_EXCHANGES = [];

export const chatDraftName = (farmId) => FOLDER + farmId;

export const selectChat = (state, farmId) => state.drafts[chatDraftName(farmId)] ?? NO_EXCHANGES;

/** The farms that have left this phone while their chat is still on it. */
export const selectOrphanedChats = (state) =>
  Object.keys(state.drafts)
    .filter((name) => name.startsWith(FOLDER) && state.drafts[name])
    .map((name) => name.slice(FOLDER.length))
    .filter((farmId) => !isUploaded(state, farmId) && !selectFarm(state, farmId));
