// The server reads and writes workbooks in processes of their own, which inherit this and so can run TypeScript.
if (!process.execArgv.includes('tsx')) process.execArgv.push('--import', 'tsx');
