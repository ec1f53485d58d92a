import { NotesScreen } from '@/src/features/buying/supplier-notes/notes-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NotesScreen);
