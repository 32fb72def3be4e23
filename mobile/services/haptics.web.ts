// A browser has no haptics worth the name.
export function feelSuccess(): void {}

export function feelTick(): void {}
