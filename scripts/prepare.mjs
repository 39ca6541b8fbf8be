// Run by npm after an install in the checkout.
