// The session is an HttpOnly cookie of the page's own origin, so there is nothing to keep.

export const ASKS_FOR_ADDRESS: boolean = false;

export const COOKIES: 'omit' | 'same-origin' = 'same-origin';

export async function connection(): Promise<{
  address: string;
  headers: Record<string, string> | null;
}> {
  return { address: '', headers: {} };
}

export async function keepAddress(_address: string): Promise<void> {}

export async function keepToken(_token: string | null): Promise<void> {}
