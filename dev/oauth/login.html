<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Demo School sign-in</title>
  <style>
    form {
      display: grid;
      gap: 16px;
      max-width: 320px;
      margin: 15vh auto;
      font: 16px system-ui;
    }
    input:not([type='checkbox']),
    button {
      box-sizing: border-box;
      width: 100%;
      padding: 12px;
      font: inherit;
    }
  </style>
  <form action="/authorize">
    <h1>Demo School</h1>
    <p>This local provider signs in any name and email.</p>
    <label>Name <input name="name" value="Demo Federated" /></label>
    <label>Email <input name="email" type="email" value="federated@example.edu" required /></label>
    <label><input name="verified" type="checkbox" checked /> Address is verified</label>
    <button>Sign in</button>
  </form>
  <script>
    // Passes the authorization request on to the provider's endpoint.
    for (const [name, value] of new URLSearchParams(location.search)) {
      const input = Object.assign(document.createElement('input'), { type: 'hidden', name, value });
      document.forms[0].append(input);
    }
  </script>
</html>
