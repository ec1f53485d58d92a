import { NoteScreen } from '@/src/features/buying/supplier-notes/note-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(NoteScreen);
