import { withChatPane } from '@/components/chat/with-chat-pane';
import { screensChunk } from '@/components/navigation/screens-chunk';

export default withChatPane(screensChunk.component((screens) => screens.JobApplicantsScreen));
