import { tourAccount, tourAccountNotices, tourRevokedSession } from './tours/accountTours';
import { tourFreeCapture, tourPlus } from './tours/captureTours';
import { tourCompanion, tourRequestStates } from './tours/companionTours';
import { tourErrorScreen, tourStorageFailures } from './tours/failureTours';
import {
  tourEmptyScreens,
  tourPlanner,
  tourTaskDetail,
  tourTodayStates,
} from './tours/plannerTours';
import { tourSettings } from './tours/settingsTours';

/** Tours that need `seedSampleData` first. */
export const SAMPLE_DATA_TOURS = {
  planner: tourPlanner,
  'task detail': tourTaskDetail,
  companion: tourCompanion,
};

/** Tours that create their own data. */
export const STATE_TOURS = {
  'empty screens': tourEmptyScreens,
  'states of Today': tourTodayStates,
  'pending and failed requests': tourRequestStates,
  'capture on the free plan': tourFreeCapture,
  Plus: tourPlus,
  settings: tourSettings,
  account: tourAccount,
  'account notices': tourAccountNotices,
  'revoked session': tourRevokedSession,
  'storage failures': tourStorageFailures,
  'error screen': tourErrorScreen,
};
