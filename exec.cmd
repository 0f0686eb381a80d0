@rem The npm scripts use "exec" so that signals reach the server. Windows has none, and finds this.
@%*
