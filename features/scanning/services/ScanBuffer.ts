/**
 * Tracks which part of a text input has been handled.
 *
 * React Native ignores a request to clear an input while keystrokes are in flight, so the text can still start with
 * earlier codes. One scan can also submit twice, when its suffix is CR LF.
 */
export class ScanBuffer {
  private consumedText = '';

  /** Call for every change event. Text that does not extend the consumed text shows that the input was cleared. */
  recordChange(text: string): void {
    if (text === this.consumedText || !text.startsWith(this.consumedText)) this.consumedText = '';
  }

  getPendingText(text: string): string {
    return text.startsWith(this.consumedText) ? text.slice(this.consumedText.length) : text;
  }

  consumeText(text: string): void {
    this.consumedText = text;
  }
}
