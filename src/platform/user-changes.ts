// A phone app has no other tabs to tell.

export function announceUser(_userId: string | null): void {}

export function watchAnnouncedUser(_onChange: (userId: string | null) => void): void {}
