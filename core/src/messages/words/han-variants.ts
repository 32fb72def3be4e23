export const TRADITIONAL = '個記';
export const SIMPLIFIED = '个记';
