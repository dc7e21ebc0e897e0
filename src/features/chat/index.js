import { OutboxKeeper } from './components/OutboxKeeper.js';
import strings from './locales/en.json';
import { BlockedScreen } from './screens/Blocked/BlockedScreen.jsx';
import { NewMessageScreen } from './screens/NewMessage/NewMessageScreen.jsx';
import { ReportsScreen } from './screens/Reports/ReportsScreen.jsx';
import { ThreadScreen } from './screens/Thread/ThreadScreen.jsx';
import { ViewerScreen } from './screens/Viewer/ViewerScreen.jsx';

export { ChatTab } from './components/ChatTab.jsx';
export { LinkedText } from './components/LinkedText.jsx';
export { MessageButton, MessageIconButton } from './components/MessageButton.jsx';
export { UnreadTile } from './components/UnreadTile.jsx';
export { useHasUnsentMessages } from './hooks/useOutbox.js';
export { useReportOption } from './hooks/useReportOption.js';
export { useUnreadCount } from './hooks/useThreadList.js';
export { MessagesScreen } from './screens/Messages/MessagesScreen.jsx';

export const chatFeature = {
  name: 'chat',
  strings,
  routes: [
    { name: 'Thread', path: 'messages/:threadId', component: ThreadScreen },
    { name: 'NewMessage', path: 'new-message', component: NewMessageScreen },
    { name: 'Viewer', path: 'attachment', component: ViewerScreen },
    { name: 'Reports', path: 'teams/:teamId/reports', component: ReportsScreen },
    { name: 'DirectReports', path: 'reports', component: ReportsScreen },
    { name: 'Blocked', path: 'blocked', component: BlockedScreen },
  ],
  Background: OutboxKeeper,
};
