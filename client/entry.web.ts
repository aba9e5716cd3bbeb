// First, so that the reader's catalogue downloads while the rest of this script runs. Expo brings
// the loader of chunks.
import 'expo';
import './src/i18n/language';
/**
 * The routes that open the app travel in its first script. Fetched as the others are, each would
 * cost a round trip, and the 300 ms for which React holds a Suspense fallback.
 */
import './src/app/_layout';
import './src/app/(tabs)/_layout';
import './src/app/(tabs)/index';
import './src/app/(tabs)/licenses';
import './src/app/licenses/[id]/index';
import 'expo-router/entry';
