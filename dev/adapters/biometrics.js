export async function getEnrolledType() {
  return 'face';
}

export async function authenticateUser() {
  return window.confirm('Preview: simulate a matching face?');
}
