/** A browser doesn't tell, and its screen readers reach faded controls anyway. */
export const useScreenReader = (): boolean => false;
