/**
 * Keeps a figure such as "-450 mA" in its own order inside right-to-left text. The mark in front makes a line that
 * starts with the figure a right-to-left one.
 */
export const leftToRight = (text: string) => `\u200f\u2066${text}\u2069`;

export const withoutDirectionMarks = (text: string) =>
  text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
