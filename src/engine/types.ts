// What the engine offers to the screens and the entry points. A command
// resolves once its change is saved and in the view. If it is refused or cannot
// be saved, it rejects with a CommandError and nothing has changed.

import type { DeviceCalendar } from '../domain/calendar/types';
import type { TripDraft } from '../domain/draft';
import type { PermissionName } from '../domain/permissions';
import type { PlaceForm } from '../domain/records/place';
import type { TripResult } from '../domain/records/result';
import type { Settings } from '../domain/records/settings';
import type { TemplateChange } from '../domain/records/template';
import type { Offer, OfferId, PurchaseOutcome } from '../domain/tier';
import type { AppView, RouteChoice, TripPreview } from '../domain/view';
import type { WakeReason } from '../services/lifecycle/types';
import type { FoundPlace } from '../services/routing/types';

export interface PlanningCommands {
  /** An id for a new trip draft or place. */
  newId(): string;
  /** Searches as the user types, near the phone. Rejects with a ServiceError. */
  searchPlaces(text: string, signal?: AbortSignal): Promise<FoundPlace[]>;
  /** Saves nothing. A routing failure is reported inside the preview. */
  previewTrip(draft: TripDraft): Promise<TripPreview>;
  /** The same preview with the forecast's minutes, so weather never holds it up. */
  addForecast(draft: TripDraft, preview: TripPreview): Promise<TripPreview>;
  /** Adds the trip, or edits the one with the draft's id. */
  confirmTrip(
    draft: TripDraft,
    preview: TripPreview,
    choice: RouteChoice
  ): Promise<void>;
}

export interface TripCommands {
  /** Asks for traffic and weather now. A failure shows on the trip. */
  refresh(): Promise<void>;
  typeTravelMinutes(tripId: string, minutes: number): Promise<void>;
  markLeft(tripId: string): Promise<void>;
  markNotLeft(tripId: string): Promise<void>;
  markArrived(tripId: string): Promise<void>;
  /** Cancels or skips one trip. Its event or template never makes it again. */
  cancelTrip(tripId: string): Promise<void>;
  /** Puts these waiting trips in this order, in the slots that they hold. */
  reorderQueue(tripIds: string[]): Promise<void>;
  /** Remakes its waiting trips. */
  changeTemplate(templateId: string, change: TemplateChange): Promise<void>;
  deleteTemplate(templateId: string): Promise<void>;
}

export interface RecordCommands {
  /** Adds the place, or edits the one with the form's id. */
  savePlace(form: PlaceForm): Promise<void>;
  /** Also cancels its trips and deletes its templates. History stays. */
  deletePlace(placeId: string): Promise<void>;
  resetLearned(placeId: string): Promise<void>;
  /** Reads the history into the view, once. A failure shows there too. */
  loadHistory(): Promise<void>;
  deleteResult(tripId: string): Promise<void>;
  restoreResult(result: TripResult): Promise<void>;
  /** The user has been told of the records that were set aside. */
  dismissSetAside(): Promise<void>;
}

export interface SettingsCommands {
  /** Also switches the launcher icon, and syncs the calendar, as needed. */
  changeSettings(change: Partial<Settings>): Promise<void>;
  /** Shows the system's prompt if it still can be shown. */
  askPermission(name: PermissionName): Promise<void>;
  /** Prompts, or opens the phone's settings where only they can help. */
  fixPermission(name: PermissionName): Promise<void>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Sounds a leave-now alert, alarm included, in five seconds. */
  sendTestAlert(): Promise<void>;
}

export interface StoreCommands {
  /** Null where nothing can be sold. */
  loadOffers(): Promise<Offer[] | null>;
  purchase(id: OfferId): Promise<PurchaseOutcome>;
  /** Whether the store knows of a purchase. */
  restorePurchases(): Promise<boolean>;
}

type Commands = PlanningCommands &
  TripCommands &
  RecordCommands &
  SettingsCommands &
  StoreCommands;

export interface Engine extends Commands {
  /** Loads and runs the first pass. After a failed load, call it to try again. */
  start(): Promise<void>;
  /** Resolves when all that the wake set going is done. Never rejects. */
  wake(reason: WakeReason): Promise<void>;
  getView(): AppView;
  subscribe(listener: () => void): () => void;
}
