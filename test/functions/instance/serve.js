process.once('message', async ({ folder, name, requests }) => {
  const functions = await import(`${folder}/index.js`);
  const outcomes = requests.map(request =>
    functions[name].run(request).then(
      result => ({ result }),
      error => ({ refusal: error.details?.refusal ?? error.message }),
    ),
  );
  process.send(await Promise.all(outcomes), () => process.exit());
});
