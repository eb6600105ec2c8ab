import { addSampleData } from '../../../dev/sample/addSampleData.js';
import { admin } from '../../support/admin.js';
import { newId } from '../../support/headlessPhone.js';

/** The dev command's sample farms and people, under addresses that nobody else uses. */
export const freshSample = () => addSampleData(admin, `${newId().toLowerCase().slice(0, 8)}.test`);
