// Loaded with this route on the web, so that the first verdict waits for no script.
import '../inspection/result';

export { InspectScreen as default } from '@/features/inspection/inspect-screen';
