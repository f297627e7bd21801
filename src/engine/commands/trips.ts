// What the user can do to a trip or a repeating trip.

import { typedTravelMinSchema } from '../../domain/draft';
import { CommandError } from '../../domain/errors';
import {
  markArrived,
  markLeft,
  markNotLeft,
} from '../../domain/movement/byHand';
import { templateSchema } from '../../domain/records/template';
import { putTrip, requireTrip } from '../../domain/state';
import { typedEstimate } from '../../domain/trips/estimate';
import { cancelTrips } from '../../domain/trips/finish';
import { reorderTrips } from '../../domain/trips/queue';
import { deleteTemplate, editTemplate } from '../../domain/trips/templates';
import type { Core } from '../core';
import type { Lanes } from '../lanes/createLanes';
import type { TripCommands } from '../types';
import { checked, requirePro } from './guards';

export function tripCommands(core: Core, lanes: Lanes): TripCommands {
  return {
    async refresh() {
      lanes.forecasts.refreshNow();
      lanes.calendar.retryLookups();
      void lanes.calendar.events.run();
      await lanes.fixes.position.run();
      await lanes.traffic.refreshNow();
    },

    typeTravelMinutes: (tripId, minutes) =>
      core.command((state, { now }) =>
        putTrip(state, {
          ...requireTrip(state, tripId),
          estimate: typedEstimate(checked(typedTravelMinSchema, minutes), now),
        })
      ),

    markLeft: tripId =>
      core.command((state, { now }) =>
        markLeft(state, requireTrip(state, tripId), now)
      ),

    markNotLeft: tripId =>
      core.command(state => markNotLeft(state, requireTrip(state, tripId))),

    markArrived: tripId =>
      core.command((state, situation) => markArrived(state, tripId, situation)),

    cancelTrip: tripId =>
      core.command(state => cancelTrips(state, ({ id }) => id === tripId)),

    reorderQueue: tripIds =>
      core.command(state => reorderTrips(state, tripIds)),

    changeTemplate: (templateId, change) =>
      core.command((state, { now }) => {
        const before = state.templates.get(templateId);
        if (!before) throw new CommandError('That repeating trip was deleted.');
        const after = checked(templateSchema, { ...before, ...change });
        if (!state.places.has(after.placeId)) {
          throw new CommandError('That place was deleted.');
        }
        if (after.mode === 'walk' && before.mode !== 'walk') {
          requirePro(state, now, 'Walking');
        }
        return editTemplate(state, before, after);
      }),

    deleteTemplate: templateId =>
      core.command(state => deleteTemplate(state, templateId)),
  };
}
