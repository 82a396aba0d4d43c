// Everything that the first paint of Today does not need. It is one chunk because Metro moves
// any module shared by two dynamic imports back into the start-up bundle.
export { AccountNotice } from './account/AccountNotice';
export { CaptureJobsCard } from './capture/CaptureJobsCard';
export { openCaptureSheet } from './capture/openCaptureSheet';
export { ChatScreen } from './chat/ChatScreen';
export { DoneScreen } from './history/DoneScreen';
export { RecentlyDeletedScreen } from './history/RecentlyDeletedScreen';
export { InboxScreen } from './inbox/InboxScreen';
export { LaterScreen } from './lists/LaterScreen';
export { ListDetailScreen } from './lists/ListDetailScreen';
export { ListsScreen } from './lists/ListsScreen';
export { MemoryScreen } from './memory/MemoryScreen';
export { SuggestOrderPill } from './order/SuggestOrderPill';
export { PrivacyScreen } from './privacy/PrivacyScreen';
export { ReviewScreen } from './review/ReviewScreen';
export { ReviewsScreen } from './review/ReviewsScreen';
export { SearchScreen } from './search/SearchScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { startBackgroundWorkers } from './startBackgroundWorkers';
export { SyncNotice } from './sync/SyncNotice';
export { OfferCard } from './today/OfferCard';
export { openMoveMenu } from './today/openMoveMenu';
export { WeekScreen } from './week/WeekScreen';
export { openTaskDetail } from './taskDetail/openTaskDetail';
export { createQuickAddParser } from './quickAdd/useQuickAddParser';
