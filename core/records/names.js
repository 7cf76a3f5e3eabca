/** Equal for two records whose names differ only in case or character width. */
export const getNameKey = ({ name }) => name.normalize('NFKC').toLowerCase();
