// Read at module load, because the router rewrites the URL.
export const searchParams = new URLSearchParams(window.location.search);
