// The endpoints of a listing's sizes and colours.
import { choiceApi } from '@pedhi/core/api/store/choices';
import { implement } from '../../../http/route.ts';
import { choicesOf, setChoices } from './choices.ts';
import { groupByName } from './group-by-name.ts';

export const choiceHandlers = implement(choiceApi, {
  getChoices: (scope, { id }) => choicesOf(scope, id),

  async setChoices(scope, wanted) {
    await setChoices(scope, wanted);
    return choicesOf(scope, wanted.id);
  },

  groupByName,
});
