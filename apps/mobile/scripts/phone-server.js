/** Stops a phone build that could never reach its server. */
exports.checkPhoneServer = (address, { dev }) => {
  if (!/^https?:\/\/\S+$/.test(address)) {
    throw new Error(
      "A phone build needs its server's address. Set EXPO_PUBLIC_SERVER_URL, such as https://tidy.example.com.",
    );
  }
  if (!dev && address.startsWith('http:')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL is ${address}, but Android refuses plain HTTP in a release. Give an https:// address, or make a development build.`,
    );
  }
};
