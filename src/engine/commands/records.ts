// What the user can do to places and the history.

import { deletePlace, resetLearned, savePlace } from '../../domain/places';
import { placeFormSchema } from '../../domain/records/place';
import { resultSchema } from '../../domain/records/result';
import type { Core } from '../core';
import type { RecordCommands } from '../types';
import { checked } from './guards';

export function recordCommands(core: Core): RecordCommands {
  return {
    savePlace: form =>
      core.command((state, { now }) =>
        savePlace(state, checked(placeFormSchema, form), now)
      ),

    deletePlace: placeId => core.command(state => deletePlace(state, placeId)),

    resetLearned: placeId =>
      core.command(state => resetLearned(state, placeId)),

    loadHistory: core.loadHistory,

    async deleteResult(tripId) {
      await core.loadHistory();
      await core.command(state => state, tripId);
    },

    // Deleting any copy first makes a double tap on Undo harmless.
    restoreResult: result =>
      core.command(
        state => ({
          ...state,
          finished: [...state.finished, checked(resultSchema, result)],
        }),
        result.tripId
      ),

    dismissSetAside: () => core.command(state => ({ ...state, setAside: 0 })),
  };
}
