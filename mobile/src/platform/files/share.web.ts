/** Saves a text file: a plain-HTTP origin has neither a share sheet nor a clipboard. */
export async function shareText(title: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
  link.download = `${title}.txt`;
  link.click();
  URL.revokeObjectURL(link.href);
}
