// Printing documents, sharing them with other apps, and choosing files to upload.
import type { Download } from '@pedhi/core/api/fields';
import type { Paper } from '@pedhi/core/rules/paper';

export interface PickedFile {
  name: string;
  size: number;
  /** Check `size` first: this reads the whole file into memory. */
  read(): Promise<Uint8Array>;
}

/** Sharing resolves even when the person cancels, so never say "sent". Picking gives null on cancel. */
export interface Files {
  share(file: Download): Promise<void>;
  /** Opens the system's print dialog on an HTML page. */
  print(page: Download, paper: Paper): Promise<void>;
  /** Makes the page an A4 PDF of the same name and shares that. Null where only the print dialog makes PDFs. */
  shareAsPdf: ((page: Download) => Promise<void>) | null;
  shareText(text: string): Promise<void>;
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** JSON, a zip of it, CSV or Excel, as the government's portals give them. */
  pickPortalFile(): Promise<PickedFile | null>;
  pickPicture(): Promise<PickedFile | null>;
}
