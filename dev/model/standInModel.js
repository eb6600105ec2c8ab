import { createChatModel } from '../../functions/services/chatModel.js';
import { urlOf } from '../stack/addresses.js';

export const STAND_IN_NAME = 'stand-in (not a real model)';

/** The real client, aimed at the stand-in. Every result shows this name. */
export const standInModel = (port, options) =>
  createChatModel({ url: `${urlOf(port)}/v1`, name: STAND_IN_NAME, apiKey: 'none', ...options });
