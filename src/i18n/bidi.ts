/**
 * Keeps a figure such as "-450 mA" in its own order inside right-to-left text. The mark in front makes a line that
 * starts with the figure a right-to-left one.
 */
export const leftToRight = (text: string) => `\u200f\u2066${text}\u2069`;
