/** A browser downloads an export, so the app stores none. */
export function deleteExportFiles(): void {}
