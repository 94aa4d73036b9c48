import {MAX_NOTE_LENGTH, type Note} from '../note/note';
import {countCodePoints} from '../text/countCodePoints';

// Whole lines only: "No chili" must not count as holding "chili".
const containsLines = (text: string, lines: string) => `\n${text.trim()}\n`.includes(`\n${lines.trim()}\n`);

const appendText = (phoneText: string, backupText: string) =>
  // The backup of another phone may already have this phone's note, with its own below.
  backupText.startsWith(`${phoneText}\n`) ? backupText : `${phoneText}\n\n${backupText.trim()}`;

/** `notes` are the ones to write. `oversizeNotes` are the backup's notes that do not fit below the phone's. */
export const mergeNotes = (phoneNotes: Note[], backupNotes: Note[], restoredAt: string) => {
  const storedNotes = new Map(phoneNotes.map((note) => [note.recipeId, note]));
  const changedNotes = new Map<string, Note>();
  const oversizeNotes: Note[] = [];
  for (const note of backupNotes) {
    const stored = changedNotes.get(note.recipeId) ?? storedNotes.get(note.recipeId);
    if (!stored) {
      changedNotes.set(note.recipeId, note);
    } else if (!containsLines(stored.text, note.text)) {
      const text = appendText(stored.text, note.text);
      if (countCodePoints(text) <= MAX_NOTE_LENGTH) {
        changedNotes.set(note.recipeId, {...stored, text, updatedAt: restoredAt});
      } else {
        oversizeNotes.push(note);
      }
    }
  }
  return {notes: [...changedNotes.values()], oversizeNotes};
};
