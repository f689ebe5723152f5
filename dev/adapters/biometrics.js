export async function checkAvailability() {
  return true;
}

export async function authenticateUser() {
  return window.confirm('Preview: simulate a matching fingerprint or face?');
}
