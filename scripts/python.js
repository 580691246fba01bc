/** Runs a module of the server's virtual environment in server/: `node scripts/python.js pytest -q`. */
const {spawn} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const serverDirectory = path.resolve(__dirname, '../server');
const pythonPath = path.join(serverDirectory, '.venv/bin/python');

if (!fs.existsSync(pythonPath)) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
}

const python = spawn(pythonPath, ['-m', ...process.argv.slice(2)], {cwd: serverDirectory, stdio: 'inherit'});
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => python.kill('SIGTERM'));
}
python.on('exit', exitCode => process.exit(exitCode ?? 1));
