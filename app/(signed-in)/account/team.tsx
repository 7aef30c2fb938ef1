import { screensChunk } from '@/components/navigation/screens-chunk';

export default screensChunk.component((screens) => screens.TeamScreen);
